import { PaginatedList } from '../lists/PaginatedList';
import { HubItemCard } from './HubItemCard';

function renderHubItem({ item }) {
  return <HubItemCard post={item} />;
}

export function HubItemList(props) {
  return <PaginatedList renderItem={renderHubItem} {...props} />;
}
