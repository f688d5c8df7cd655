import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {demo, launchApp, phone, press} from './support';

const type = async text =>
  fireEventAsync.changeText(await screen.findByRole('searchbox'), text);

const expectProducts = names =>
  waitFor(() =>
    expect(
      screen
        .queryAllByTestId('product-name')
        .map(name => name.props.children)
        .sort(),
    ).toEqual(names),
  );

describe('Categories', () => {
  test('an alias leads to a category, which sorts by votes over a period', async () => {
    await demo.product({name: 'Pinglet', categoryIds: ['monitoring']});
    await demo.product({
      name: 'Logloom',
      categoryIds: ['monitoring'],
      launchDay: '2021-06-02',
    });
    await launchApp('app.sunup://categories');

    await type('UPTIME');
    await press('Monitoring, uptime, 1 today, 2 products');
    await expectProducts(['Logloom', 'Pinglet']);
    await press('Most voted', 'tab');
    await press('Month', 'tab');
    await expectProducts(['Pinglet']);
  });

  test('pins and the filter work after a restart with no connection', async () => {
    await launchApp('app.sunup://categories');
    await fireEventAsync(
      await screen.findByRole('button', {name: /^Accounting,/}),
      'longPress',
    );
    await screen.findByRole('heading', {name: 'Pinned'});

    await act(async () => phone.setOnline(false));
    await launchApp('app.sunup://categories');
    await screen.findByRole('heading', {name: 'Pinned'});
    await type('resume');
    expect(
      screen.getByRole('button', {name: /^Careers, résumé/}),
    ).toBeVisible();
  });

  test('a screen reader steps through the letter rail', async () => {
    await launchApp('app.sunup://categories');
    const rail = await screen.findByLabelText('Jump to a letter');
    await fireEventAsync(rail, 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });
    expect(rail).toHaveAccessibilityValue({text: 'B'});
  });
});

describe('Search', () => {
  test('one letter sends nothing; a typo is forgiven, and See all keeps the search', async () => {
    await demo.product({name: 'Notes'});
    await launchApp('app.sunup://search');
    await type(' a ');
    await screen.findByText('Search needs at least 2 characters.');
    await type('ntoes');
    await expectProducts(['Notes']);
    expect(
      phone.requests.filter(call => call.includes('/search')),
    ).toHaveLength(1);

    await press('See all products');
    await screen.findByRole('heading', {name: "Products for 'ntoes'"});
    await launchApp('app.sunup://search');
    await press('Search for ntoes');
    await expectProducts(['Notes']);
  });

  test('it says when nothing matches and when it is offline', async () => {
    await launchApp('app.sunup://search?q=zzyzx');
    expect(await screen.findByText("No results for 'zzyzx'")).toBeVisible();
    await act(async () => phone.setOnline(false));
    expect(screen.getByText('Search needs a connection.')).toBeVisible();
  });
});
