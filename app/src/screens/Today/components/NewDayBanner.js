import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import {useIsOffline} from '../../../state/connectivity';

/** Offers the new day, since a board is never swapped while someone reads it. */
const NewDayBanner = ({onPress}) =>
  useIsOffline() ? null : (
    <Banner icon="weather-sunset-up" title="A new day has begun">
      <Button small title="See today" onPress={onPress} />
    </Banner>
  );

export default NewDayBanner;
