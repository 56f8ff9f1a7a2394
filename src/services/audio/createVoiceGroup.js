const RELEASE_TIME_CONSTANT_SECONDS = 0.012;
const RELEASE_MS = 80;

/** Plays short buffers at times of the audio clock. `stopVoices` also cancels the scheduled ones. */
export function createVoiceGroup(audioOutput) {
  const context = audioOutput.getContext();
  const releaseOutput = audioOutput.retainOutput();
  let voices = [];
  let isStopped = false;

  // An abrupt stop would be audible as a pop.
  function releaseVoice({ source, gainNode }, timeMs) {
    gainNode.gain.setTargetAtTime(0, timeMs / 1000, RELEASE_TIME_CONSTANT_SECONDS);
    source.stop((timeMs + RELEASE_MS) / 1000);
  }

  function removeEndedVoices() {
    const nowMs = audioOutput.getTimeMs();
    for (const voice of voices) if (voice.endMs < nowMs) voice.gainNode.disconnect();
    voices = voices.filter((voice) => voice.endMs >= nowMs);
  }

  return {
    /** Without `releaseMs`, the time at which it is damped, the buffer plays to its end. */
    scheduleVoice({ buffer, gain, startMs, releaseMs }) {
      removeEndedVoices();
      const source = context.createBufferSource();
      const gainNode = context.createGain();
      source.buffer = buffer;
      gainNode.gain.value = gain;
      source.connect(gainNode);
      gainNode.connect(context.destination);
      source.start(startMs / 1000);
      const voice = { source, gainNode, startMs, endMs: startMs + buffer.duration * 1000 };
      if (releaseMs !== undefined) releaseVoice(voice, releaseMs);
      voices.push(voice);
    },

    stopVoices() {
      if (isStopped) return;
      isStopped = true;
      const nowMs = audioOutput.getTimeMs();
      for (const voice of voices) {
        if (voice.startMs > nowMs) voice.gainNode.gain.value = 0;
        releaseVoice(voice, nowMs);
      }
      setTimeout(() => voices.forEach((voice) => voice.gainNode.disconnect()), 2 * RELEASE_MS);
      releaseOutput();
    },
  };
}
