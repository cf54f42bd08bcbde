import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, renderApp } from '../../../test/renderApp';

beforeEach(() => {
  renderApp('/tins');
});

describe('the result', () => {
  it('shows the batch hint and both areas', () => {
    expect(screen.getByTestId('result-card')).toHaveTextContent(/≈ ×1½From 314 cm²To 415 cm²/);
  });

  it.each([
    ['17.4', 'between ×½ and ×1'],
    ['10', 'under ×½'],
    ['40', 'over ×3'],
  ])('for a %s cm To tin is %j', (size, hint) => {
    enterText('tin-to-size-input', size);
    expect(screen.getByText(hint)).toBeOnTheScreen();
  });

  it('draws both tins to one scale', () => {
    const [fromWidth, toWidth] = ['from', 'to'].map(
      (role) =>
        screen.getByTestId(`tin-${role}-outline`, { includeHiddenElements: true }).props.width,
    );
    expect(fromWidth / toWidth).toBeCloseTo(20 / 23);
  });
});

describe('the fields', () => {
  it('show an error only on the invalid dimension, and no multiplier', () => {
    pressControl('tin-to-shape-rectangle');
    enterText('tin-to-width-input', '61');

    expect(
      screen.getAllByTestId(/-hint$/).map(({ props }) => [props.testID, props.children]),
    ).toEqual([['tin-to-width-hint', 'Use 5 to 60 cm']]);
    expect(screen.queryByTestId('tin-multiplier')).toBeNull();
  });

  it('keep the typed number when the unit changes', () => {
    pressControl('tin-from-unit-in');
    expect(screen.getByTestId('tin-from-size-input')).toHaveDisplayValue('20');
  });

  it('take a common size in the other unit', () => {
    pressButton('Common sizes, To tin');
    pressControl('common-sizes-unit-in');
    fireEvent.press(screen.getByRole('radio', { name: '13×9' }));
    expect(screen.getByTestId('tin-multiplier')).toHaveTextContent('×2.40');
  });
});

describe('the multiplier button', () => {
  it('opens an ingredient with the unrounded multiplier', () => {
    pressControl('tin-apply-button');
    pressControl('ingredient-row-flour-plain');
    enterText('amount-input', '5');

    expect(screen.getByTestId('multiplier-custom')).toBeChecked();
    expect(screen.getByTestId('result-value')).toHaveTextContent('793 g');
  });

  it('applies to a second ingredient too', () => {
    pressControl('tin-apply-button');
    pressControl('ingredient-row-flour-plain');
    pressControl('back-button');
    pressControl('ingredient-row-flour-cake');
    expect(screen.getByTestId('multiplier-custom')).toBeChecked();
  });

  it('stops applying when the banner is dismissed', () => {
    pressControl('tin-apply-button');
    pressButton('Stop scaling for your tin');
    pressControl('ingredient-row-flour-plain');
    expect(screen.getByTestId('result-value')).toHaveTextContent('120 g');
  });

  it('is disabled with the reason above ×10', () => {
    enterText('tin-from-size-input', '5');
    expect(screen.getByTestId('tin-apply-button')).toBeDisabled();
    expect(screen.getByText(/too different/)).toBeOnTheScreen();
  });
});
