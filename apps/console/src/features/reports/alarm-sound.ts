import { useEffect, useState } from 'react';

let sharedContext: AudioContext | undefined;

function getAudioContext(): AudioContext {
  sharedContext ??= new AudioContext();
  return sharedContext;
}

/** Starts a two-tone siren, and returns the function that stops it. */
export function startSiren(): () => void {
  const context = getAudioContext();
  const tone = new OscillatorNode(context, { type: 'triangle', frequency: 800 });
  // A second oscillator switches the pitch, so the siren needs no timer in a hidden tab.
  const modulator = new OscillatorNode(context, { type: 'square', frequency: 1 });
  modulator.connect(new GainNode(context, { gain: 150 })).connect(tone.frequency);
  tone.connect(new GainNode(context, { gain: 0.4 })).connect(context.destination);
  tone.start();
  modulator.start();
  return () => {
    tone.stop();
    modulator.stop();
  };
}

/** A browser blocks audio until the user interacts with the page. Any click or key unblocks it. */
export function useIsSoundBlocked(): boolean {
  const [isBlocked, setIsBlocked] = useState(() => getAudioContext().state !== 'running');
  useEffect(() => {
    const context = getAudioContext();
    const controller = new AbortController();
    const { signal } = controller;
    const updateState = () => setIsBlocked(context.state !== 'running');
    const resumeAudio = () => void context.resume().then(updateState);
    context.addEventListener('statechange', updateState, { signal });
    document.addEventListener('click', resumeAudio, { signal });
    document.addEventListener('keydown', resumeAudio, { signal });
    resumeAudio();
    return () => controller.abort();
  }, []);
  return isBlocked;
}
