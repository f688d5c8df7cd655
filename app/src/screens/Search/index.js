import {ScrollView} from 'react-native';
import ChromeField from '../../components/common/ChromeField';
import EmptyState from '../../components/common/EmptyState';
import OfflineBanner from '../../components/common/OfflineBanner';
import Screen from '../../components/common/Screen';
import TabHeader from '../../components/common/TabHeader';
import {SEARCH_OFFLINE} from '../../constants/search';
import {useSearchField} from '../../hooks/useSearchField';
import {probeServer, useIsOffline} from '../../state/connectivity';
import Results from './components/Results';
import Suggestions from './components/Suggestions';

/** Finds products, makers and categories as you type. */
const SearchScreen = () => {
  const {text, term, problem, type, submit} = useSearchField();
  const isOffline = useIsOffline();
  return (
    <Screen avoidKeyboard>
      <TabHeader title="Search">
        <ChromeField
          label="Search products, makers and categories"
          placeholder="Products, makers, categories"
          value={text}
          onChangeText={type}
          onSubmitEditing={() => submit(text)}
        />
      </TabHeader>
      {isOffline && (
        <ScrollView keyboardShouldPersistTaps="handled">
          <OfflineBanner />
          <EmptyState
            {...SEARCH_OFFLINE}
            action={{title: 'Retry', onPress: probeServer}}
          />
        </ScrollView>
      )}
      {!isOffline &&
        (term ? (
          <Results term={term} />
        ) : (
          <Suggestions problem={problem} onSearch={submit} />
        ))}
    </Screen>
  );
};

export default SearchScreen;
