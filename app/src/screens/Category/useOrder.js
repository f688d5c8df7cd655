import {useNavigation, useRoute} from '@react-navigation/native';

export const SORTS = [
  {value: 'newest', title: 'Newest'},
  {value: 'votes', title: 'Most voted'},
];

export const PERIODS = [
  {value: 'all', title: 'All time'},
  {value: 'year', title: 'Year'},
  {value: 'month', title: 'Month'},
];

const chosen = (options, linked) =>
  (options.find(option => option.value === linked) ?? options[0]).value;

/** How the products are sorted. It lives in the screen's address. */
export const useOrder = () => {
  const navigation = useNavigation();
  const {params} = useRoute();
  const sort = chosen(SORTS, params.sort);
  return {
    sort,
    period: chosen(PERIODS, sort === 'votes' && params.period),
    setSort: value => navigation.setParams({sort: value}),
    setPeriod: value => navigation.setParams({period: value}),
  };
};
