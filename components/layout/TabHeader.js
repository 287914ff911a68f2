import { NotificationBell } from '../notifications/NotificationBell';
import { Header } from './Header';

export function TabHeader({ title }) {
  return (
    <Header title={title} isLarge>
      <NotificationBell />
    </Header>
  );
}
