import type {FC} from 'react';

import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {Row, type RowProps} from './Row';

interface LinkRowProps extends RowProps {
  onPress: () => void;
}

export const LinkRow: FC<LinkRowProps> = ({onPress, ...rowProps}) => (
  <Touchable aria-label={rowProps.label} onPress={onPress}>
    <Row {...rowProps}>
      <Icon name="right" size={14} color="textSecondary" />
    </Row>
  </Touchable>
);
