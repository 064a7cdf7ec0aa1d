import { previewEndpoint } from '../../api/speech';
import { prepareRequest } from '../../api/http';
import { stopPlayback } from './playback';

/** Where a voice's free sample is. It needs a connection and no account. */
export function startPreview(voiceId) {
  const { serverUrl } = prepareRequest({ anonymous: true });
  stopPlayback();
  return serverUrl + previewEndpoint(voiceId);
}
