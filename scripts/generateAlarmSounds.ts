/** Synthesizes the alarm sounds, and the variants that only iOS needs. Usage: npm run sounds */
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { createMp3Encoder } from "wasm-media-encoders";

import type { AlarmSound } from "../src/models/AlarmSchedule";

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/sounds");
const IOS_OUTPUT_DIRECTORY = path.join(__dirname, "../ios/Startklar/Sounds");
const SAMPLE_RATE_HZ = 22_050;
const LOOP_DURATION_SEC = 8;
const SAMPLE_COUNT = SAMPLE_RATE_HZ * LOOP_DURATION_SEC;
const ATTACK_SEC = 0.006;
const PEAK_AMPLITUDE = 0.9;
const LOW_PEAK_AMPLITUDE = 0.2;
const BYTES_PER_SAMPLE = 2;

interface Note {
  startSec: number;
  /** MIDI note number. Phone speakers reproduce little below 72, which is 523 Hz. */
  pitch: number;
}

interface Overtone {
  frequencyRatio: number;
  amplitude: number;
  decaySec: number;
}

interface Composition {
  notes: Note[];
  overtones: Overtone[];
}

/** Spreads equally long phrases over the loop, each as evenly spaced notes followed by a rest. */
function arrangePhrases(phrases: number[][], noteIntervalSec: number): Note[] {
  const phraseDurationSec = LOOP_DURATION_SEC / phrases.length;
  return phrases.flatMap((pitches, phraseIndex) =>
    pitches.map((pitch, noteIndex) => ({
      startSec: phraseIndex * phraseDurationSec + noteIndex * noteIntervalSec,
      pitch,
    })),
  );
}

const COMPOSITIONS: Record<AlarmSound, Composition> = {
  // Rising marimba arpeggios on C, F, A minor and G.
  sunrise: {
    notes: arrangePhrases(
      [
        [72, 76, 79, 84, 79, 84, 88],
        [72, 77, 81, 84, 81, 84, 89],
        [72, 76, 81, 84, 81, 84, 88],
        [74, 79, 83, 86, 83, 86, 91],
      ],
      0.22,
    ),
    overtones: [
      { frequencyRatio: 1, amplitude: 1, decaySec: 0.25 },
      { frequencyRatio: 2, amplitude: 0.25, decaySec: 0.15 },
      { frequencyRatio: 4, amplitude: 0.3, decaySec: 0.05 },
    ],
  },
  // Four-note bell changes in E major.
  chime: {
    notes: arrangePhrases(
      [
        [88, 83, 85, 80],
        [80, 85, 88, 83],
        [88, 85, 83, 80],
        [78, 83, 80, 76],
      ],
      0.4,
    ),
    overtones: [
      { frequencyRatio: 1, amplitude: 1, decaySec: 0.5 },
      { frequencyRatio: 2, amplitude: 0.45, decaySec: 0.35 },
      { frequencyRatio: 2.76, amplitude: 0.2, decaySec: 0.2 },
      { frequencyRatio: 5.4, amplitude: 0.08, decaySec: 0.08 },
    ],
  },
  // Quick bursts, the most urgent of the three.
  pulse: {
    notes: arrangePhrases(
      [81, 81, 83, 83, 85, 85, 83, 83].map((pitch) => [
        pitch,
        pitch,
        pitch,
        pitch + 7,
        pitch + 7,
      ]),
      0.14,
    ),
    overtones: [
      { frequencyRatio: 1, amplitude: 1, decaySec: 0.1 },
      { frequencyRatio: 2, amplitude: 0.3, decaySec: 0.08 },
      { frequencyRatio: 3, amplitude: 0.3, decaySec: 0.06 },
    ],
  },
};

/** A note's decay wraps around to the start, so that the loop has no seam. */
function synthesizeLoop({ notes, overtones }: Composition): Float64Array {
  const samples = new Float64Array(SAMPLE_COUNT);
  for (const { startSec, pitch } of notes) {
    const fundamentalHz = 440 * 2 ** ((pitch - 69) / 12);
    const startIndex = Math.round(startSec * SAMPLE_RATE_HZ);
    for (const { frequencyRatio, amplitude, decaySec } of overtones) {
      for (let offset = 0; offset < SAMPLE_COUNT; offset++) {
        const timeSec = offset / SAMPLE_RATE_HZ;
        const envelope =
          Math.min(1, timeSec / ATTACK_SEC) * Math.exp(-timeSec / decaySec);
        const phase = 2 * Math.PI * fundamentalHz * frequencyRatio * timeSec;
        samples[(startIndex + offset) % SAMPLE_COUNT] +=
          amplitude * envelope * Math.sin(phase);
      }
    }
  }
  return samples;
}

function scaleToPeak(samples: Float64Array, amplitude: number): Float64Array {
  const peak = samples.reduce(
    (max, value) => Math.max(max, Math.abs(value)),
    0,
  );
  return samples.map((value) => (value / peak) * amplitude);
}

/** 16-bit mono PCM, which both Android and iOS notifications play. */
function encodeWav(samples: Float64Array): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((value, index) => {
    data.writeInt16LE(Math.round(value * 0x7fff), index * BYTES_PER_SAMPLE);
  });

  const header = Buffer.alloc(44);
  header.write("RIFF", 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write("data", 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

async function encodeMp3(samples: Float64Array): Promise<Buffer> {
  const encoder = await createMp3Encoder();
  encoder.configure({ sampleRate: SAMPLE_RATE_HZ, channels: 1, bitrate: 64 });
  // The encoder reuses its output buffer, so the frames are copied before the next call.
  const frames = Buffer.from(encoder.encode([Float32Array.from(samples)]));
  return Buffer.concat([frames, encoder.finalize()]);
}

function writeSound(directory: string, fileName: string, data: Buffer): void {
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, fileName), data);
}

async function writeSounds(): Promise<void> {
  for (const [name, composition] of Object.entries(COMPOSITIONS)) {
    const samples = scaleToPeak(synthesizeLoop(composition), PEAK_AMPLITUDE);
    writeSound(OUTPUT_DIRECTORY, `alarm_${name}.wav`, encodeWav(samples));
  }

  const sunrise = synthesizeLoop(COMPOSITIONS.sunrise);
  const iosSounds = {
    // AlarmKit has no volume parameter.
    "volume_low.wav": encodeWav(scaleToPeak(sunrise, LOW_PEAK_AMPLITUDE)),
    "volume_silent.wav": encodeWav(new Float64Array(SAMPLE_RATE_HZ)),
    // react-native-incall-manager plays only a file of this name.
    "incallmanager_ringtone.mp3": await encodeMp3(
      scaleToPeak(sunrise, PEAK_AMPLITUDE),
    ),
  };
  for (const [fileName, data] of Object.entries(iosSounds)) {
    writeSound(IOS_OUTPUT_DIRECTORY, fileName, data);
  }
}

void writeSounds();
