import { TONES } from '../../constants/theme';
import { getInitials } from '../../utils/text';
import { Circle } from './Circle';
import { Text } from './Text';

const AVATAR_TONES = ['primary', 'success', 'info', 'warning'];
const INITIALS_SCALE = 0.37;

/** `user` is null for a former member. */
export function Avatar({ user, size = 36 }) {
  if (!user) {
    return <Circle size={size} tone="neutral" icon="person" />;
  }

  const tone = AVATAR_TONES[parseInt(user.id[0], 16) % AVATAR_TONES.length];
  const fontSize = Math.round(size * INITIALS_SCALE);
  return (
    <Circle size={size} tone={tone}>
      <Text
        isBold
        color={TONES[tone].foreground}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: size }}
      >
        {getInitials(user.name)}
      </Text>
    </Circle>
  );
}
