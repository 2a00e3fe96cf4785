import type {FC} from 'react';

import {AppText} from '../../../components/AppText';
import {ListCard} from '../../../components/Card';
import {Row} from '../../../components/forms/Row';
import {formatDegrees, MISSING_VALUE} from '../../../helpers/format';
import {selectCameraState} from '../../../store/camera';
import {useAppSelector} from '../../../store/hooks';
import {messages} from '../messages';
import {isBatteryLow} from '../top-bar/BatteryGauge';
import {selectCardTimeText, selectFormatText} from './recordingText';

const labels = messages.details;

interface DetailRowProps {
  label: string;
  value: string | null;
  description?: string;
  isWarning?: boolean;
}

const DetailRow: FC<DetailRowProps> = ({value, isWarning, ...rowProps}) => (
  <Row {...rowProps}>
    <AppText variant="number" color={isWarning ? 'error' : 'textSecondary'}>
      {value ?? MISSING_VALUE}
    </AppText>
  </Row>
);

export const DetailRows: FC = () => {
  const {batteryPct, isCharging, overheat, hasStorage, colorMode, pan, tilt} =
    useAppSelector(selectCameraState);
  const formatText = useAppSelector(selectFormatText);
  const cardTimeText = useAppSelector(selectCardTimeText);

  return (
    <ListCard isRaised>
      <DetailRow
        label={labels.battery}
        description={isCharging ? labels.charging : undefined}
        value={batteryPct === null ? null : `${batteryPct}%`}
        isWarning={isBatteryLow(batteryPct)}
      />
      <DetailRow
        label={labels.cardTimeLeft}
        value={cardTimeText}
        isWarning={hasStorage === false}
      />
      <DetailRow label={labels.format} value={formatText} />
      <DetailRow label={labels.colorMode} value={colorMode} />
      <DetailRow
        label={labels.temperature}
        value={overheat ? labels.hot : labels.noHeatWarning}
        isWarning={overheat}
      />
      <DetailRow label={labels.pan} value={formatDegrees(pan)} />
      <DetailRow label={labels.tilt} value={formatDegrees(tilt)} />
    </ListCard>
  );
};
