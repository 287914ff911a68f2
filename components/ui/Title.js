import { Text } from './Text';

export function Title(props) {
  return <Text role="heading" variant="title" {...props} />;
}
