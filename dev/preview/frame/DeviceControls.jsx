import { useStore } from 'zustand';
import { BILLING_OUTCOMES } from '../../fakes/billing';
import { Checkbox, Select } from './fields';

export function DeviceControls({ platform: { billing, network, notifications, watch } }) {
  const { isOnline } = useStore(network.store);
  const { outcome } = useStore(billing.store);

  return (
    <>
      <Checkbox label="Online" isChecked={isOnline} onChange={network.setOnline} />
      <Select
        label="Purchases"
        value={outcome}
        options={BILLING_OUTCOMES}
        onChange={billing.setOutcome}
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
