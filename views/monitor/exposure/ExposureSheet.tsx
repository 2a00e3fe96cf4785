import type {FC} from 'react';

import {Sheet} from '../../../components/Sheet';
import {messages} from '../messages';
import {ColorAndFocusCard} from './ColorAndFocusCard';
import {ExposureCard} from './ExposureCard';

export const ExposureSheet: FC<{onClose: () => void}> = ({onClose}) => (
  <Sheet title={messages.exposure.title} onClose={onClose}>
    <ExposureCard />
    <ColorAndFocusCard />
  </Sheet>
);
