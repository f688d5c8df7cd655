import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import {useColors} from '../../hooks/useTheme';

/** A decorative icon: the control or text beside it carries the meaning. */
const Icon = ({name, size = 20, color = 'inkMuted', style}) => {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={[{lineHeight: size}, style]}
    />
  );
};

export default memo(Icon);
