import { useStore } from 'zustand';
import { LiveActivityCard } from './LiveActivityCard';

function NotificationList({ platform: { backgroundTask, notifications } }) {
  const { content: ongoing } = useStore(backgroundTask.store);
  const { displayed, scheduled } = useStore(notifications.store);
  const isEmpty = !ongoing && displayed.length === 0 && scheduled.length === 0;

  return (
    <>
      {isEmpty && <p className="preview-hint">None yet.</p>}
      {ongoing && (
        <p className="preview-card">
          <strong>{ongoing.title}</strong>
          {ongoing.body}
        </p>
      )}
      {displayed.map(({ id, title, body }) => (
        <button
          key={id}
          className="preview-card"
          onClick={() => notifications.openNotification(id)}
        >
          <strong>{title}</strong>
          {body}
        </button>
      ))}
      {scheduled.map(({ id, title, atMs }) => (
        <p key={id} className="preview-hint">
          Scheduled for {new Date(atMs).toLocaleString()}: {title}
        </p>
      ))}
    </>
  );
}

function LastShare({ share }) {
  const { message, file } = useStore(share.store, ({ shares }) => shares.at(-1)) ?? {};

  if (message) return <p className="preview-card">{message}</p>;
  if (!file) return <p className="preview-hint">Nothing shared yet.</p>;
  return (
    <a className="preview-card" href={file.uri} download={file.name}>
      {file.mimeType.startsWith('image/') && <img src={file.uri} alt="" />}
      {file.name}
    </a>
  );
}

/** What the operating system would show outside the app. */
export function SystemSurfaces({ platform }) {
  return (
    <>
      <h2>Live Activity</h2>
      <LiveActivityCard platform={platform} />
      <h2>Notifications</h2>
      <NotificationList platform={platform} />
      <h2>Share sheet</h2>
      <LastShare share={platform.share} />
    </>
  );
}
