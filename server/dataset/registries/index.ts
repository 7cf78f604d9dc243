import { climateTrace } from './climateTrace';
import { createEgridRegistry, type EiaSite } from './egrid';
import { ets } from './ets';
import { nger } from './nger';
import type { Registry } from './registry';
import { taiwan } from './taiwan';

export function listRegistries(eiaSites: readonly EiaSite[]): Registry[] {
  return [ets, nger, taiwan, createEgridRegistry(eiaSites), climateTrace];
}
