// Shows progress on the tapped button and ignores a second tap, which would spend the code twice.
const findBusyButton = () => document.querySelector('button[aria-busy]');

document.addEventListener('submit', event => {
  if (findBusyButton()) {
    event.preventDefault();
  } else {
    event.submitter?.setAttribute('aria-busy', 'true');
  }
});

// The Back button can restore the page with its button still busy.
window.addEventListener('pageshow', () => findBusyButton()?.removeAttribute('aria-busy'));
