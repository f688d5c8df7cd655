import {createDeviceStore} from './keptStore';
import {showToast} from './toast';

const usePins = createDeviceStore('pinnedCategories', {ids: []});

export const usePinnedIds = () => usePins(pins => pins.ids);

export const togglePin = ({id, name}) => {
  const {ids} = usePins.getState();
  const wasPinned = ids.includes(id);
  usePins.setState({
    ids: wasPinned ? ids.filter(other => other !== id) : [...ids, id],
  });
  showToast(
    wasPinned
      ? `Unpinned ${name}.`
      : `Pinned ${name} to the top of Categories.`,
  );
};
