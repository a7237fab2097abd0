import { useState } from 'react';
import { View } from 'react-native';
import { HeroScrollContent } from '../../components/page/HeroScrollContent';
import { Screen } from '../../components/page/Screen';
import { SegmentsBar } from '../../components/session/SegmentsBar';
import { SessionHero } from '../../components/session/SessionHero';
import { SessionOverview } from '../../components/session/SessionOverview';
import { TrackCards } from '../../components/session/TrackCards';
import { useSessionTrack } from '../../data/hooks/sessions';
import { getSessionTitle } from '../../format/sessions';
import { spacing } from '../../theme/metrics';
import { MIN_POINT_COUNT } from '../../track/limits';
import { SessionGoalCard } from '../Goals/SessionGoalCard';
import { ExportGpxRow } from '../ImportExport/ExportGpxRow';
import { SessionRouteRows } from '../Routes/SessionRouteRows';
import { ShareImageButton } from '../ShareSession/ShareImageButton';
import { ShareToFeedButton } from '../ShareSession/ShareToFeedButton';
import { DiscardRow } from './DiscardRow';
import { EarnedBadgesCard } from './EarnedBadgesCard';
import { EffortsCard } from './EffortsCard';
import { Highlights } from './Highlights';
import { NewBestCards } from './NewBestCards';
import { RecordingNote } from './RecordingNote';
import { RenameButton } from './RenameButton';
import { SportRow } from './SportRow';
import { StatusNotice } from './StatusNotice';
import { TrimRow } from './TrimRow';
import { VisibilityControl } from './VisibilityControl';

export function SummaryContent({ session, onDiscardStart }) {
  const trackQuery = useSessionTrack(session);
  const track = trackQuery.data;
  const [isTrimOpen, setIsTrimOpen] = useState(false);
  const canTrim = track?.points.length > MIN_POINT_COUNT;
  const segments = track?.segments ?? session.segments;

  return (
    <Screen tone="dark" isFullBleed footer={<ShareToFeedButton session={session} />}>
      <HeroScrollContent
        hero={<SessionHero session={session} track={track} />}
        title={getSessionTitle(session)}
        actions={<ShareImageButton session={session} />}
        gap={spacing.md}
      >
        <SessionOverview session={session} titleAction={<RenameButton session={session} />} />
        <StatusNotice session={session} onTrim={canTrim ? () => setIsTrimOpen(true) : undefined} />
        <NewBestCards efforts={session.bestEfforts} sport={session.sport} />
        <EarnedBadgesCard session={session} />
        <Highlights session={session} />
        <SessionGoalCard session={session} />
        <SegmentsBar segments={segments} />
        <TrackCards session={session} query={trackQuery} />
        <EffortsCard efforts={session.bestEfforts} />
        <VisibilityControl session={session} />
        <View>
          <SessionRouteRows session={session} />
          {segments.length === 1 && <SportRow session={session} />}
          {canTrim && (
            <TrimRow
              session={session}
              track={track}
              isOpen={isTrimOpen}
              onOpenChange={setIsTrimOpen}
            />
          )}
          <ExportGpxRow
            resource="sessions"
            id={session.id}
            name={`${session.localDate} ${getSessionTitle(session)}`}
            isLocal={session.isLocal}
            hasDivider
          />
          <DiscardRow session={session} onDiscardStart={onDiscardStart} />
        </View>
        <RecordingNote session={session} />
      </HeroScrollContent>
    </Screen>
  );
}
