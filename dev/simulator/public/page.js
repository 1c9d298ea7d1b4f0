const POLL_INTERVAL_MS = 200;
const MOTOR_LABELS = { extend: 'Extending', retract: 'Retracting' };

const formsBySerial = new Map();
let changeCount = 0;

const formatPosition = (state) => (state ? `${Math.round(state.positionPct)}%` : '–');

async function sendChange(serial, input) {
  if (!input.reportValidity()) return;
  const value = input.type === 'checkbox' ? input.checked : input.valueAsNumber;
  changeCount += 1;
  await fetch(`units/${serial}`, {
    method: 'PATCH',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ [input.name]: value }),
  });
}

function addForm(serial) {
  const form = document.querySelector('template').content.firstElementChild.cloneNode(true);
  form.addEventListener('change', ({ target }) => sendChange(serial, target));
  form.addEventListener(
    'input',
    ({ target }) => target.type === 'range' && sendChange(serial, target),
  );
  form.addEventListener('submit', (event) => event.preventDefault());
  document.querySelector('main').append(form);
  formsBySerial.set(serial, form);
  return form;
}

function renderUnit(unit) {
  const form = formsBySerial.get(unit.serial) ?? addForm(unit.serial);
  const texts = {
    name: unit.name,
    identity: `${unit.serial} · claim code ${unit.claimCode}`,
    position: formatPosition(unit),
    trackedPosition: formatPosition(unit.agentState),
    motor: MOTOR_LABELS[unit.activeOutput] ?? 'Off',
    warnings: unit.agentState?.warnings.join(', ') ?? '',
  };
  for (const element of form.querySelectorAll('[data-text]')) {
    // Replacing unchanged text would clear a selection, such as of a serial to copy.
    const text = texts[element.dataset.text];
    if (element.textContent !== text) element.textContent = text;
  }
  for (const input of form.elements) {
    if (input.type === 'checkbox') input.checked = unit[input.name];
    else if (input !== document.activeElement) input.value = unit.tempC.toFixed(1);
  }
  form.style.setProperty('--position', unit.positionPct / 100);
  form.classList.toggle('unpowered', !unit.hasPower);
}

async function pollUnits() {
  const previousChangeCount = changeCount;
  const units = await fetch('units')
    .then((response) => response.json())
    .catch(() => null);
  document.querySelector('[role=alert]').hidden = units !== null;
  // A response from before the latest change would set its control back.
  if (changeCount === previousChangeCount) units?.forEach(renderUnit);
  setTimeout(pollUnits, POLL_INTERVAL_MS);
}

pollUnits();
