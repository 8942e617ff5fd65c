/** Synthesizes the singing bowl as a sum of decaying partials and writes it as MP3. */
import { writeFile } from "node:fs/promises";
import { createMp3Encoder } from "wasm-media-encoders";

import { BOWL_DURATION_SECONDS } from "@/constants/limits";

const SAMPLE_RATE = 44_100;
const LEAD_IN_SECONDS = 0.02;
const ATTACK_SECONDS = 0.018;
const FADE_OUT_SECONDS = 4;
const FUNDAMENTAL_HZ = 277;
const PEAK_AMPLITUDE = 0.7;

/**
 * Rim modes of a bowl, at non-integer ratios. An uneven rim splits each mode
 * into two frequencies `beatHz` apart. The second mode is strong because a
 * phone speaker reproduces little of the first.
 */
const PARTIALS = [
  { ratio: 1, gain: 1, decaySeconds: 3.6, beatHz: 0.7 },
  { ratio: 2.77, gain: 0.62, decaySeconds: 2.9, beatHz: 1.3 },
  { ratio: 5.18, gain: 0.22, decaySeconds: 1.7, beatHz: 1.9 },
  { ratio: 8.16, gain: 0.07, decaySeconds: 0.9, beatHz: 2.6 },
  { ratio: 11.66, gain: 0.025, decaySeconds: 0.45, beatHz: 3.1 },
  { ratio: 15.64, gain: 0.008, decaySeconds: 0.2, beatHz: 3.7 },
];

/** A raised-cosine ramp from 0 to 1. `progress` is clamped to that range. */
function computeRamp(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, progress)))) / 2;
}

function computeSample(seconds: number): number {
  const strikeSeconds = seconds - LEAD_IN_SECONDS;
  const phase = 2 * Math.PI * strikeSeconds;
  let sum = 0;
  for (const { ratio, gain, decaySeconds, beatHz } of PARTIALS) {
    const frequency = FUNDAMENTAL_HZ * ratio;
    const pair =
      Math.sin(phase * frequency) +
      0.45 * Math.sin(phase * (frequency + beatHz));
    sum += gain * pair * Math.exp(-strikeSeconds / decaySeconds);
  }
  const attack = computeRamp(strikeSeconds / ATTACK_SECONDS);
  const fadeOut = computeRamp(
    (BOWL_DURATION_SECONDS - seconds) / FADE_OUT_SECONDS,
  );
  return sum * attack * fadeOut;
}

async function writeBowl(outputPath: string): Promise<void> {
  const samples = Float32Array.from(
    { length: BOWL_DURATION_SECONDS * SAMPLE_RATE },
    (_, index) => computeSample(index / SAMPLE_RATE),
  );
  const peak = samples.reduce(
    (max, sample) => Math.max(max, Math.abs(sample)),
    0,
  );
  const normalized = samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);

  const encoder = await createMp3Encoder();
  encoder.configure({ sampleRate: SAMPLE_RATE, channels: 1, bitrate: 64 });
  // The encoder reuses its output buffer, so copy it before the next call.
  const body = Buffer.from(encoder.encode([normalized]));
  await writeFile(outputPath, Buffer.concat([body, encoder.finalize()]));
}

void writeBowl("assets/sounds/bowl.mp3");
