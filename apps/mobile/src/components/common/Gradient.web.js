import { View } from 'react-native';

// expo-linear-gradient measures itself in a browser, which costs a layout and a second render.
export function Gradient({ across, colors, style, ...props }) {
  const backgroundImage = `linear-gradient(to ${across ? 'right' : 'bottom'}, ${colors.join(', ')})`;
  return <View {...props} style={[style, { backgroundImage }]} />;
}
