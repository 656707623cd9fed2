import { View } from 'react-native';

export default function SvgMock(props) {
  return <View {...props} />;
}
