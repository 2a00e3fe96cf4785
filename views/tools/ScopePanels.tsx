import {type FC, useState} from 'react';

import type {Rect} from '../../helpers/geometry';
import {ScopePipeline} from '../../scopes/pipeline/ScopePipeline';
import {SCOPE_KINDS, type ScopeKind} from '../../scopes/ScopeWorker';
import {useServices} from '../../services/ServicesContext';
import {useAppSelector} from '../../store/hooks';
import {selectMonitorSettings} from '../../store/monitorSettings';
import {selectPictureSize} from '../../store/video';
import {ScopePanel} from './panels/ScopePanel';

interface ScopePanelsProps {
  /** In the parent's coordinates. */
  rects: Partial<Record<ScopeKind, Rect>>;
}

/** Shows each enabled scope that has a rect, while there is a picture. */
export const ScopePanels: FC<ScopePanelsProps> = ({rects}) => {
  const {videoSource, scopeWorker} = useServices();
  const [pipeline] = useState(
    () => new ScopePipeline(videoSource, scopeWorker),
  );
  const settings = useAppSelector(selectMonitorSettings);
  const hasPicture = useAppSelector(selectPictureSize) !== null;

  return SCOPE_KINDS.map(kind => {
    const rect = rects[kind];
    return (
      hasPicture &&
      settings[kind] &&
      rect && (
        <ScopePanel key={kind} kind={kind} rect={rect} pipeline={pipeline} />
      )
    );
  });
};
