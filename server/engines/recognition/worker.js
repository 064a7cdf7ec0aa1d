import { hearRecording } from './hear.js';
import { openSenseVoice } from './senseVoice.js';
import { createSpeakerFinder } from '../speakers/index.js';
import { transcribeSegment } from './transcribe.js';
import { openVoiceActivity } from '../audio/voiceActivity.js';
import { openWhisper } from './whisperRecogniser.js';

const OPENERS = { sensevoice: openSenseVoice, whisper: openWhisper };

export default async function open(options) {
  const parts = {
    speakers: await createSpeakerFinder(options),
    findSpeech: await openVoiceActivity(options.detectorFolder),
    recogniser: await OPENERS[options.model.kind](options),
  };
  return {
    transcribe: (request, call) => transcribeSegment(parts, request, call),
    hear: (request, { signal }) => hearRecording(parts, request, signal),
  };
}
