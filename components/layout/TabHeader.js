import { NotificationBell } from '../notifications/NotificationBell';
import { Header } from './Header';

export function TabHeader({ title, children }) {
  return (
    <Header title={title} isLarge>
      {children}
      <NotificationBell />
    </Header>
  );
}
