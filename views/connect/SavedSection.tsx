import type {FC} from 'react';

import type {CameraIdentity} from '../../camera/types';
import {ListCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Section} from '../../components/Section';
import {forgetCamera, selectCameraProfiles} from '../../store/cameraProfiles';
import {selectIsBluetoothBlocked} from '../../store/discovery';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {messages} from './messages';
import {SavedCameraRow} from './SavedCameraRow';

interface SavedSectionProps {
  onSelectCamera: (camera: CameraIdentity) => void;
}

export const SavedSection: FC<SavedSectionProps> = ({onSelectCamera}) => {
  const profiles = useAppSelector(selectCameraProfiles);
  const isBluetoothBlocked = useAppSelector(selectIsBluetoothBlocked);
  const dispatch = useAppDispatch();
  return (
    <Section title={messages.saved}>
      <ListCard>
        {profiles.length === 0 && (
          <EmptyState icon="history" {...messages.nothingSaved} />
        )}
        {profiles.map(profile => (
          <SavedCameraRow
            key={profile.id}
            profile={profile}
            isDisabled={isBluetoothBlocked}
            onPress={() => onSelectCamera(profile)}
            onForget={() => dispatch(forgetCamera(profile.id))}
          />
        ))}
      </ListCard>
    </Section>
  );
};
