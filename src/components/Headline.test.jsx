import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../dev/testing/renderComponent';
import { Headline } from './Headline';

test.each(['<b>Ann</b>', 'O\'Neil & "Co"', 'a/b <3', '{{count}}', '$t(common.back)'])(
  'shows the value %s as text',
  (name) => {
    renderComponent(<Headline i18nKey="feed.welcome" values={{ name }} />);

    expect(screen.getByRole('heading')).toHaveTextContent(`Welcome, ${name}`);
  },
);
