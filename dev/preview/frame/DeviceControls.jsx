import { useStore } from 'zustand';
import { BILLING_OUTCOMES } from '../../fakes/billing';
import { IDENTITY_OUTCOMES, IDENTITY_PROVIDERS } from '../../fakes/identity';
import { Checkbox, Select } from './fields';

export function DeviceControls({ platform: { billing, identity, network, notifications, watch } }) {
  const { isOnline } = useStore(network.store);
  const { outcome } = useStore(billing.store);
  const identityState = useStore(identity.store);

  return (
    <>
      <Checkbox label="Online" isChecked={isOnline} onChange={network.setOnline} />
      <Select
        label="Purchases"
        value={outcome}
        options={BILLING_OUTCOMES}
        onChange={billing.setOutcome}
      />
      <Select
        label="Sign-in provider"
        value={identityState.provider}
        options={IDENTITY_PROVIDERS}
        onChange={identity.setProvider}
      />
      <Select
        label="Platform sign-in"
        value={identityState.outcome}
        options={IDENTITY_OUTCOMES}
        onChange={identity.setOutcome}
      />
      <form className="preview-row" action={(form) => notifications.openUrl(form.get('url'))}>
        <input
          type="url"
          name="url"
          aria-label="Deep link"
          placeholder="paceflock://record"
          required
        />
        <button>Open link</button>
      </form>
      <button onClick={() => watch.recordSession({ routeName: 'Two Bridges 5K' })}>
        Deliver a run from the watch
      </button>
    </>
  );
}
