import type {FC} from 'react';

import {Touchable} from '../Touchable';
import {Row, type RowProps} from './Row';
import {SwitchIndicator} from './SwitchIndicator';

interface SwitchRowProps extends RowProps {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export const SwitchRow: FC<SwitchRowProps> = ({
  value,
  disabled,
  onChange,
  ...rowProps
}) => (
  <Touchable
    role="switch"
    aria-label={rowProps.label}
    aria-checked={value}
    accessibilityHint={rowProps.description}
    disabled={disabled}
    onPress={() => onChange(!value)}>
    <Row {...rowProps}>
      <SwitchIndicator value={value} />
    </Row>
  </Touchable>
);
