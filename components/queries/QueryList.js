import { PaginatedList } from '../lists/PaginatedList';
import { QueryCard } from './QueryCard';

function renderQuery({ item }) {
  return <QueryCard post={item} />;
}

export function QueryList(props) {
  return <PaginatedList renderItem={renderQuery} {...props} />;
}
