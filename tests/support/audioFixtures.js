const WAV_HEADER_LENGTH = 44;
const ATTACK_SECONDS = 0.004;

/** Returns a mono 16-bit WAV file whose amplitude at each time is `getSample(seconds)`. */
export function createWav(durationSeconds, getSample, sampleRate = 22050) {
  const frameCount = Math.round(durationSeconds * sampleRate);
  const wav = Buffer.alloc(WAV_HEADER_LENGTH + 2 * frameCount);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  [16, 0x00010001, sampleRate, 2 * sampleRate, 0x00100002].forEach((field, index) =>
    wav.writeUInt32LE(field, 16 + 4 * index),
  );
  wav.write('data', 36);
  wav.writeUInt32LE(2 * frameCount, 40);
  for (let index = 0; index < frameCount; index += 1)
    wav.writeInt16LE(
      Math.round(getSample(index / sampleRate) * 32767),
      WAV_HEADER_LENGTH + 2 * index,
    );
  return wav;
}

export const getSineSample = (frequency, seconds) =>
  0.5 * Math.sin(2 * Math.PI * frequency * seconds);

/** Returns a `getSample` of decaying beats from `offsetSeconds`, with an accent on each first beat. */
export function createBeatSignal({ bpm, beatsPerBar = 4, offsetSeconds = 0 }) {
  return (seconds) => {
    if (seconds < offsetSeconds) return 0;
    const beats = ((seconds - offsetSeconds) * bpm) / 60;
    const beatSeconds = ((beats % 1) * 60) / bpm;
    const accent = Math.floor(beats) % beatsPerBar === 0 ? 1 : 0.6;
    const envelope = Math.min(beatSeconds / ATTACK_SECONDS, 1) * Math.exp(-4 * beatSeconds);
    return (
      accent * envelope * (getSineSample(196, beatSeconds) + 0.8 * getSineSample(1568, beatSeconds))
    );
  };
}
