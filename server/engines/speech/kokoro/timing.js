export { VOICE_SAMPLE_RATE as SAMPLE_RATE } from '../../../../core/voices.js';

// Kokoro counts durations in frames, and takes pitch and energy twice a frame.
export const FRAME_MS = 25;
export const FRAME_SAMPLES = 600;
export const STEPS_PER_FRAME = 2;
export const STEP_SAMPLES = FRAME_SAMPLES / STEPS_PER_FRAME;
