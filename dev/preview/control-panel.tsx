import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { createRoot } from 'react-dom/client';

import { NETWORK_MODES } from '../fakes/fake-network';
import type { FakeVoice } from '../fakes/fake-voice';
import { RIDER_KINDS } from '../riders/rider-kinds';
import { TEST_CARDS } from '../seed/test-cards.ts';
import type { DevControls } from './dev-controls-type';
import { PERMISSION_NAMES, type PreviewOptions } from './preview-options';

const MIN_WINDOW_WIDTH = 900;
const REPLAY_SPEED_FACTOR = 20;
const SHOWN_UTTERANCE_COUNT = 5;

const PANEL_STYLES = `
  aside { box-sizing: border-box; width: 420px; max-height: 100vh; overflow: auto; padding: 8px 24px 24px; border-radius: 20px; background: #FFF; color: #101814; font: 13px/1.6 Inter-Regular, sans-serif; }
  aside h2 { margin: 16px 0 4px; font: 14px Inter-SemiBold, sans-serif; }
  aside table { width: 100%; text-align: left; }
  aside form { display: flex; gap: 6px; margin-bottom: 6px; }
  aside form input { flex: 1; min-width: 0; }
  aside form input, aside select, aside button { padding: 6px 10px; border: 1px solid #C9D0CA; border-radius: 8px; font: inherit; }
  aside label { display: inline-block; margin-right: 10px; }
  aside ul { margin: 0; padding-left: 16px; }`;

interface ControlPanelProps {
  readonly controls: DevControls;
  readonly options: PreviewOptions;
  readonly voice: FakeVoice;
}

function TestCardTable(): ReactNode {
  return (
    <table>
      <tbody>
        {Object.values(TEST_CARDS).map(({ number, description, idNumber }) => (
          <tr key={number}>
            <td>{number}</td>
            <td>{description}</td>
            <td>{idNumber && `ID ${idNumber}`}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}

function LocationControls({ controls }: Pick<ControlPanelProps, 'controls'>): ReactNode {
  const [replayError, setReplayError] = useState('');

  function submitLocation(form: FormData): void {
    controls.setLocation({
      lat: Number(form.get('lat')),
      lon: Number(form.get('lon')),
      accuracyM: Number(form.get('accuracyM') || 10),
    });
  }

  function startReplay(form: FormData): void {
    const riderKind = RIDER_KINDS.find((kind) => kind === form.get('riderKind'));
    setReplayError('');
    controls
      .replayItinerary(REPLAY_SPEED_FACTOR, riderKind)
      .catch((error: unknown) => setReplayError(String(error)));
  }

  return (
    <>
      <form action={submitLocation}>
        {['lat', 'lon', 'accuracyM'].map((name) => (
          <input
            key={name}
            name={name}
            aria-label={name}
            placeholder={name}
            type="number"
            step="any"
            required={name !== 'accuracyM'}
          />
        ))}
        <button>Move</button>
      </form>
      <form action={startReplay}>
        <select name="riderKind" aria-label="Kind of rider">
          {RIDER_KINDS.map((kind) => (
            <option key={kind}>{kind}</option>
          ))}
        </select>
        <button>Replay the guided trip at {REPLAY_SPEED_FACTOR}×</button>
      </form>
      {replayError}
    </>
  );
}

function ControlPanel({ controls, options, voice }: ControlPanelProps): ReactNode {
  const utterances = useSyncExternalStore(
    (listener) => voice.subscribeToUtterances(listener),
    () => voice.utterances,
  );

  return (
    <>
      <style>{PANEL_STYLES}</style>
      <h2>Test cards</h2>
      <TestCardTable />

      <h2>Network</h2>
      {NETWORK_MODES.map((mode) => (
        <label key={mode}>
          <input
            type="radio"
            name="network"
            defaultChecked={mode === options.network}
            onChange={() => controls.setNetworkMode(mode)}
          />
          {mode}
        </label>
      ))}

      <h2>Granted permissions</h2>
      {PERMISSION_NAMES.map((name) => (
        <label key={name}>
          <input
            type="checkbox"
            defaultChecked={(new Map(options.permissions).get(name) ?? 'granted') === 'granted'}
            onChange={({ target }) =>
              controls.setPermission(name, target.checked ? 'granted' : 'denied')
            }
          />
          {name}
        </label>
      ))}

      <h2>Position</h2>
      <LocationControls controls={controls} />

      <h2>Speech</h2>
      <form action={(form) => controls.submitTranscript(String(form.get('transcript')))}>
        <input
          name="transcript"
          aria-label="Transcript"
          placeholder="when does line 120 reach stop 4512"
          required
        />
        <button>Say</button>
      </form>
      <ul>
        {utterances.slice(-SHOWN_UTTERANCE_COUNT).map(({ text }, utteranceIndex) => (
          <li key={utteranceIndex}>{text}</li>
        ))}
      </ul>
    </>
  );
}

/** Mounts the panel beside the page's body, which is the phone, if the window has room for both. */
export function mountControlPanel(props: ControlPanelProps): void {
  if (window.innerWidth < MIN_WINDOW_WIDTH) return;
  const container = document.createElement('aside');
  document.documentElement.append(container);
  createRoot(container).render(<ControlPanel {...props} />);
}
