import type { GridSource } from '../source';
import { adme } from './adme';
import { amm } from './amm';
import { caiso } from './caiso';
import { cammesa } from './cammesa';
import { cenace } from './cenace';
import { cndcBolivia } from './cndcBolivia';
import { cndcNicaragua } from './cndcNicaragua';
import { cndPanama } from './cndPanama';
import { coes } from './coes';
import { edf } from './edf';
import { eia } from './eia';
import { elexon } from './elexon';
import { energinet } from './energinet';
import { energyCharts } from './energyCharts';
import { entsoe } from './entsoe';
import { ercot } from './ercot';
import { gso } from './gso';
import { hydroQuebec } from './hydroQuebec';
import { ieso } from './ieso';
import { japan } from './japan';
import { kpx } from './kpx';
import { landsnet } from './landsnet';
import { npp } from './npp';
import { nyiso } from './nyiso';
import { ons } from './ons';
import { openElectricity } from './openElectricity';
import { pgcb } from './pgcb';
import { prepa } from './prepa';
import { spp } from './spp';
import { taipower } from './taipower';
import { taipowerWeb } from './taipowerWeb';
import { transpower } from './transpower';
import { ut } from './ut';

/** Every publisher that the server reads. Only ENTSO-E needs a token, and it adds no country. */
export function realSources({ entsoeToken }: { entsoeToken?: string }): GridSource[] {
  return [
    energyCharts,
    energinet,
    elexon,
    caiso,
    ercot,
    nyiso,
    spp,
    eia,
    ieso,
    hydroQuebec,
    ons,
    cammesa,
    adme,
    coes,
    cenace,
    cndcBolivia,
    amm,
    cndcNicaragua,
    ut,
    cndPanama,
    prepa,
    edf,
    openElectricity,
    transpower,
    npp,
    pgcb,
    ...japan,
    kpx,
    taipower,
    taipowerWeb,
    gso,
    landsnet,
    ...(entsoeToken ? [entsoe(entsoeToken)] : []),
  ];
}
