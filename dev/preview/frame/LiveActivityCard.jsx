import { useStore } from 'zustand';
import { formatDuration } from '../../../src/format/numbers';

export function LiveActivityCard({ platform: { clock, liveActivity } }) {
  const { content, updatedAt } = useStore(liveActivity.store);
  // Each fix updates the clock's store, which makes the time count up as it does in the widget.
  useStore(clock.store);
  if (!content) return <p className="preview-hint">Shown while a recording runs.</p>;

  const elapsedS = content.isPaused ? 0 : (clock.getWallTimeMs() - updatedAt) / 1000;
  const statistics = [
    [content.timeLabel, formatDuration(content.movingTimeS + elapsedS)],
    [content.distanceLabel, content.distanceText],
    [content.paceLabel, content.paceText],
  ];

  return (
    <section className="preview-live-activity" aria-label="Live Activity">
      <header>
        <img src="/icon.svg" alt="" width={24} />
        <strong>{content.statusText}</strong>
      </header>
      <dl>
        {statistics.map(([label, text]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{text}</dd>
          </div>
        ))}
      </dl>
    </section>
  );
}
