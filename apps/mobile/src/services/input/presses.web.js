// focus.web.js finds the controls by this mark.
const MARK = { pressable: '' };

// Pressable answers to the space bar only on a button, not on a checkbox, a switch or a tab.
function clickOnSpace(event) {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

export const isSecondTap = (event) => event.detail > 1;

export const platformProps = ({ role }) => ({
  dataSet: MARK,
  onKeyDown: role === 'button' ? undefined : clickOnSpace,
});

// With -1, a sheet that opens would still put the focus there.
export const neverFocused = { tabIndex: null };
