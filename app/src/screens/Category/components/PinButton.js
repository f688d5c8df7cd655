import IconButton from '../../../components/common/IconButton';
import {togglePin, usePinnedIds} from '../../../state/pinnedCategories';
import {toggleProps} from '../../../utils/toggleProps';

/** Pins a category to the top of the Categories tab. */
const PinButton = ({category}) => {
  const isPinned = usePinnedIds().includes(category.id);
  return (
    <IconButton
      icon={isPinned ? 'pin' : 'pin-outline'}
      color={isPinned ? 'accent' : 'onChrome'}
      size={22}
      label={`Pin ${category.name}`}
      onPress={() => togglePin(category)}
      {...toggleProps(isPinned)}
    />
  );
};

export default PinButton;
