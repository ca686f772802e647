import { html, type Html } from '../../src/views/html.js';
import { renderChoice } from '../controlPage.js';
import { BIKE_BEHAVIOURS, type Bike, type Fleet } from './fleet.js';
import type { Simulator } from './simulator.js';

function renderDockForm({ bikeId }: Bike, fleet: Fleet): Html {
  const options = fleet.stations
    .filter(station => station.isOpen)
    .map(
      ({ stationId, name }) =>
        html`<option value="${stationId}">${name}</option>`
    );
  return html`<form action="/dev/bikes/dock">
    <input type="hidden" name="bikeId" value="${bikeId}" />
    <label
      >Bike ${bikeId} is out<select name="stationId">
        ${options}
      </select></label
    >
    <button name="callback" value="sent">dock</button>
    <button name="callback" value="lost">dock and lose the callback</button>
  </form>`;
}

export function renderControlSection(
  { fleet, settings }: Simulator,
  qrCodePrefix: string
): Html {
  const firstBikeId = fleet.bikes.at(0)?.bikeId;
  const lastBikeId = fleet.bikes.at(-1)?.bikeId;
  return html`<h2>Bike operator</h2>
    <p>
      ${fleet.stations.length} stations. Bike numbers
      <strong>${firstBikeId}</strong> to <strong>${lastBikeId}</strong> work at
      any station that has bikes. A bike's QR code reads
      <code>${qrCodePrefix}${firstBikeId}</code>.
    </p>
    <p>Answer to Unlock and End ride:</p>
    ${renderChoice({
      path: '/dev/bikes/behaviour',
      name: 'behaviour',
      values: BIKE_BEHAVIOURS,
      selectedValue: settings.behaviour,
    })}
    <p>Feeds and API:</p>
    ${renderChoice({
      path: '/dev/bikes/availability',
      name: 'availability',
      values: ['up', 'down'],
      selectedValue: settings.availability,
    })}
    ${fleet.listBikes(null).map(bike => renderDockForm(bike, fleet))}`;
}
