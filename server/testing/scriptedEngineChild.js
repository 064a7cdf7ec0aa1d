// The scripted recogniser as an engine process, which a test can kill.
import { createScriptedRecognition } from './standIn/scriptedRecognition.js';

export default async function open(options) {
  const { transcribe } = createScriptedRecognition(options);
  return {
    transcribe: (request, { signal, update }) =>
      transcribe(request, { signal, onUpdate: update }),
  };
}
