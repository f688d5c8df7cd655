import HeaderBar from '../../components/common/HeaderBar';
import QueryState from '../../components/common/QueryState';
import RowsSkeleton from '../../components/common/RowsSkeleton';
import Screen from '../../components/common/Screen';
import {useMe} from '../../hooks/useMe';
import ProfileForm from './components/ProfileForm';

const TITLE = 'Edit profile';

/** Where a member changes their photo, name, handle, bio and website. */
const EditProfileScreen = () => {
  const query = useMe();
  return (
    <Screen avoidKeyboard>
      {query.data ? (
        <ProfileForm title={TITLE} me={query.data} />
      ) : (
        <>
          <HeaderBar title={TITLE} />
          <QueryState
            query={query}
            skeleton={<RowsSkeleton members count={4} />}
          />
        </>
      )}
    </Screen>
  );
};

export default EditProfileScreen;
