import { useTranslation } from 'react-i18next';
import { useEraseNotice } from '../../api/writes/notices';
import { ADVICE_STATUSES } from '../../constants/adviceStatuses';
import { TONES } from '../../constants/theme';
import { useIsModerator } from '../../store/sessionStore';
import { formatNoticeHeading, getNoticeKind } from '../../utils/advice';
import { formatLongDate } from '../../utils/dates';
import { describeRole, getAuthorName } from '../../utils/labels';
import { sortNotices } from '../../utils/noticeOrder';
import { joinDetails } from '../../utils/text';
import { useContentActions } from '../content/useContentActions';
import { MenuButton } from '../sheets/MenuButton';
import { BodyText } from '../ui/BodyText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function NoticeMenu({ notice, color }) {
  const { t } = useTranslation();
  const { buildDeleteAction } = useContentActions();
  const eraseNotice = useEraseNotice(notice);

  return (
    <MenuButton
      title={t('notices.menu')}
      size={20}
      color={color}
      isAtCardEdge
      actions={[buildDeleteAction({ textKey: 'notices.erasure', onDelete: eraseNotice })]}
    />
  );
}

function NoticeCard({ notice }) {
  const isModerator = useIsModerator();
  const { author, body, createdAt } = notice;
  const { tone, icon } = ADVICE_STATUSES[getNoticeKind(notice)];
  const { foreground, background } = TONES[tone];
  const profession = describeRole({ profession: author?.profession });

  return (
    <Card background={background} border={foreground}>
      <Row>
        <Icon name={icon} size={18} color={foreground} />
        <Column isFlexible>
          <Text role="heading" variant="label" color={foreground}>
            {formatNoticeHeading(notice)}
          </Text>
        </Column>
        {isModerator && <NoticeMenu notice={notice} color={foreground} />}
      </Row>
      <BodyText text={body} />
      <Text variant="caption" color="textSecondary">
        {joinDetails(getAuthorName(author), profession, formatLongDate(createdAt))}
      </Text>
    </Card>
  );
}

export function NoticeList({ notices = [] }) {
  return sortNotices(notices).map((notice) => <NoticeCard key={notice.id} notice={notice} />);
}
