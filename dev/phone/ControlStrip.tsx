import { FIXTURE_DESCRIPTIONS } from '../sites/fixtureHosts';
import { TEST_LOGIN } from '../sites/testLogin';
import { PHONE_MODELS } from './phoneSettings';
import { previewPhone, usePhoneState } from './previewPhone';

const DURATIONS_MS = { '10 s': 10_000, '40 s': 40_000, '2 min': 120_000, '20 min': 1_200_000 };

interface DurationButtonsProps {
  label: string;
  isDisabled?: boolean;
  onSelect(durationMs: number): void;
}

function DurationButtons({ label, isDisabled, onSelect }: DurationButtonsProps) {
  return (
    <div role="group" aria-label={label}>
      <span>{label}</span>
      {Object.entries(DURATIONS_MS).map(([text, durationMs]) => (
        <button key={text} disabled={isDisabled} onClick={() => onSelect(durationMs)}>
          {text}
        </button>
      ))}
    </div>
  );
}

export function ControlStrip() {
  const { settings, isInBackground } = usePhoneState();

  return (
    <aside className="strip" aria-label="Preview controls">
      <h2>Phone</h2>
      <div>
        {PHONE_MODELS.map((model) => (
          <button
            key={model}
            aria-pressed={model === settings.model}
            onClick={() => previewPhone.changeSystemSettings({ model })}
          >
            {model}
          </button>
        ))}
      </div>
      <div>
        <button disabled={isInBackground} onClick={() => previewPhone.leaveApp()}>
          Leave app
        </button>
        <button onClick={() => previewPhone.removeFromRecents()}>Remove from recents</button>
        <button disabled={settings.model === 'iPhone'} onClick={() => previewPhone.pressBack()}>
          Android Back
        </button>
      </div>
      <DurationButtons
        label="Return after"
        isDisabled={!isInBackground}
        onSelect={(durationMs) => previewPhone.returnToApp(durationMs)}
      />
      <DurationButtons
        label="Advance clock"
        onSelect={(durationMs) => previewPhone.advanceClock(durationMs)}
      />

      <h2>{settings.model === 'iPhone' ? 'Face ID' : 'Fingerprint'}</h2>
      <div>
        <label>
          <input
            type="checkbox"
            checked={settings.isFingerprintEnrolled}
            onChange={({ target }) =>
              previewPhone.changeSystemSettings({
                isFingerprintEnrolled: target.checked,
                hasUnlockEntry: false,
              })
            }
          />
          Enrolled
        </label>
        <label>
          <input
            type="checkbox"
            checked={settings.isFingerprintAccepted}
            onChange={({ target }) =>
              previewPhone.updateSettings({ isFingerprintAccepted: target.checked })
            }
          />
          Accepted
        </label>
        <button onClick={() => previewPhone.changeSystemSettings({ hasUnlockEntry: false })}>
          Change enrolment
        </button>
      </div>

      <h2>Test login</h2>
      <dl>
        <dt>{TEST_LOGIN.username}</dt>
        <dd>Username</dd>
        <dt>{TEST_LOGIN.password}</dt>
        <dd>Password</dd>
      </dl>

      <h2>Sites that work offline</h2>
      {Object.entries(FIXTURE_DESCRIPTIONS).map(([host, description]) => (
        <dl key={host}>
          <dt>{host}</dt>
          <dd>{description}</dd>
        </dl>
      ))}
    </aside>
  );
}
