import { PaginatedList } from '../lists/PaginatedList';
import { QueryCard } from './QueryCard';

function renderQuery({ item }) {
  return <QueryCard query={item} />;
}

export function QueryList(props) {
  return <PaginatedList renderItem={renderQuery} {...props} />;
}
