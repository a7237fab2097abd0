import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Globe from 'lucide-react-native/icons/globe';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { MapHero } from '../../components/map/MapHero';
import { HeroScrollContent } from '../../components/page/HeroScrollContent';
import { Screen } from '../../components/page/Screen';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useAccount } from '../../data/accountContext';
import { useRouteActions } from '../../data/hooks/routes';
import { ExportGpxRow } from '../ImportExport/ExportGpxRow';
import { useZonePrompt } from '../PrivacyZone/useZonePrompt';
import { RouteElevation } from '../Routes/RouteElevation';
import { useRouteNavigation } from '../Routes/useRouteNavigation';
import { BookmarkButton } from './BookmarkButton';
import { Leaderboard } from './Leaderboard';
import { OwnerSheets } from './OwnerSheets';
import { RouteMap } from './RouteMap';
import { RouteOverview } from './RouteOverview';
import { ShareToCrewSheet } from './ShareToCrewSheet';

function getAudience(route, isOwner) {
  if (route.isPublic) return 'public';
  return !isOwner || route.details?.sharedCrewIds.length > 0 ? 'shared' : 'private';
}

export function RouteContent({ route, onDeleteStart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refreshRoutes } = useRouteActions();
  const { startRoute } = useRouteNavigation();
  const zonePrompt = useZonePrompt();
  const [sheetName, setSheetName] = useState(null);
  const isOwner = useAccount().userId === route.ownerId;
  const audience = getAudience(route, isOwner);

  function openSheet(name) {
    const revealsRoute = isOwner && !route.isPublic && ['publish', 'share'].includes(name);
    if (revealsRoute) zonePrompt.confirmShare(() => setSheetName(name));
    else setSheetName(name);
  }

  return (
    <Screen
      tone="dark"
      isFullBleed
      footer={
        <Row>
          <Button
            variant="secondary"
            title={t('routes.share.action')}
            onPress={() => openSheet('share')}
            style={styles.footerButton}
          />
          <Button
            icon={Play}
            isIconFilled
            title={t('routes.start')}
            onPress={() => startRoute(route)}
            style={styles.footerButton}
          />
        </Row>
      }
    >
      <HeroScrollContent
        title={route.name}
        hero={
          <MapHero
            title={route.name}
            renderMap={(mapProps) => <RouteMap route={route} {...mapProps} />}
          />
        }
        onRefresh={refreshRoutes}
        actions={
          <>
            <BookmarkButton
              route={route}
              onUnsave={audience === 'private' ? () => openSheet('delete') : undefined}
            />
            {isOwner && (
              <IconButton
                icon={Ellipsis}
                variant="overlay"
                label={t('common.more')}
                onPress={() => openSheet('menu')}
              />
            )}
          </>
        }
      >
        <RouteOverview route={route} audience={audience} />
        {route.isPublic && <Leaderboard routeId={route.id} />}
        <RouteElevation route={route} hasMap />
        {isOwner && !route.isPublic && (
          <Card>
            <SectionHeader title={t('routes.publish.cardTitle')} />
            <Text color="muted">{t('routes.publish.cardMessage')}</Text>
            <Button
              variant="contrast"
              icon={Globe}
              title={t('routes.publish.action')}
              onPress={() => openSheet('publish')}
            />
          </Card>
        )}
        {!isOwner && (
          <ListRow
            leading={<Avatar user={route.owner} />}
            title={t('routes.detail.author', { name: route.owner.displayName })}
            onPress={() => navigation.navigate('Athlete', { userId: route.ownerId })}
          />
        )}
        <ExportGpxRow resource="routes" id={route.id} name={route.name} />
      </HeroScrollContent>
      <ShareToCrewSheet
        route={route}
        isOpen={sheetName === 'share'}
        onClose={() => setSheetName(null)}
      />
      <OwnerSheets
        route={route}
        sheetName={sheetName}
        onOpen={openSheet}
        onClose={() => setSheetName(null)}
        onDeleteStart={onDeleteStart}
      />
      {zonePrompt.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ footerButton: { flexGrow: 1, flexShrink: 1 } });
