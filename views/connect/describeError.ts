import type {ConnectionError} from '../../camera/connection/CameraConnection';
import {
  CONNECTION_ERROR_MESSAGES,
  type ConnectionErrorMessage,
} from '../../components/connectionErrorMessages';
import {messages} from './messages';

/** The official app can be behind any error that a setting of the phone does not explain. */
export function describeError(error: ConnectionError): ConnectionErrorMessage {
  const message = CONNECTION_ERROR_MESSAGES[error];
  return message.settingsPage === undefined
    ? {...message, hint: `${message.hint} ${messages.officialAppHint}`}
    : message;
}
