import {type FC, useEffect, useRef, useState} from 'react';

import type {CameraModel} from '../../camera/types';
import type {OrientationLock} from '../../services/device';
import {selectConnectionStatus} from '../../store/connection';
import {parsePreviewOptions} from '../previewOptions';
import {PREVIEW_CHANGE_EVENT, type PreviewHandle} from '../startPreview';
import {PhoneFrame} from './PhoneFrame';
import {ScenarioPanel} from './ScenarioPanel';

interface FrameState {
  preview?: PreviewHandle;
  activeIds: readonly string[];
  orientationLock: OrientationLock;
}

function getFrameState(preview?: PreviewHandle): FrameState {
  return {
    preview,
    activeIds: preview?.getActiveScenarioIds() ?? [],
    orientationLock: preview?.device.display.orientation ?? 'auto',
  };
}

export const DesktopPreview: FC = () => {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [query, setQuery] = useState(window.location.search.slice(1));
  const [isRotated, setIsRotated] = useState(false);
  const [{preview, activeIds, orientationLock}, setFrameState] = useState(
    getFrameState(),
  );

  useEffect(() => {
    const handleChange = (): void =>
      setFrameState(getFrameState(frameRef.current?.contentWindow?.panbar));
    window.addEventListener(PREVIEW_CHANGE_EVENT, handleChange);
    return () => window.removeEventListener(PREVIEW_CHANGE_EVENT, handleChange);
  }, []);

  /** Restarts the app with the same scenarios, and connected if it was. */
  const selectModel = (model: CameraModel | null): void => {
    const isStreaming =
      preview &&
      selectConnectionStatus(preview.store.getState()) === 'streaming';
    const parameters = {
      model: model ?? '',
      start: isStreaming ? 'monitor' : '',
      scenario: activeIds.join(),
    };
    setQuery(new URLSearchParams(parameters).toString());
  };

  const canRotate = orientationLock === 'auto';
  return (
    <div className="desktop">
      <PhoneFrame
        ref={frameRef}
        url={`?frame=off&${query}`}
        isLandscape={canRotate ? isRotated : orientationLock === 'landscape'}
      />
      <ScenarioPanel
        model={parsePreviewOptions(query).model}
        activeIds={activeIds}
        canRotate={canRotate}
        onRotate={() => setIsRotated(!isRotated)}
        onSelectModel={selectModel}
        onApplyScenario={(id, isActive) => preview?.applyScenario(id, isActive)}
      />
    </div>
  );
};
