import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Radio from 'lucide-react-native/icons/radio';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { HeroScrollContent } from '../../components/page/HeroScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/dates';
import { formatNumber } from '../../format/numbers';
import { CrewHero } from './CrewHero';

const BENEFIT_ICONS = {
  benefitComparison: Trophy,
  benefitGroupRuns: CalendarDays,
  benefitPresence: Radio,
};

/** What a user sees of a crew before joining it, from search or from an invite. */
export function CrewIntroduction({ crew, overline, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stats = [
    { label: t('crews.detail.members'), value: formatNumber(crew.memberCount) },
    { label: t('crews.detail.founded'), value: formatDate(crew.createdAt, 'MMM yyyy') },
  ];
  return (
    <HeroScrollContent
      title={crew.name}
      hero={<CrewHero crew={crew} overline={overline} stats={stats} />}
      onRefresh={onRefresh}
    >
      {crew.description !== '' && <Text>{crew.description}</Text>}
      {crew.owner && (
        <ListRow
          leading={<Avatar user={crew.owner} />}
          title={crew.owner.displayName}
          subtitle={t('crews.detail.organizer')}
          onPress={() => navigation.navigate('Athlete', { userId: crew.owner.id })}
        />
      )}
      <View>
        <SectionHeader title={t('crews.detail.benefits')} />
        {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`crews.detail.${name}`)}
            subtitle={t(`crews.detail.${name}Hint`)}
          />
        ))}
      </View>
      <Text variant="caption" color="muted">
        {t('crews.detail.joinNote')}
      </Text>
    </HeroScrollContent>
  );
}
