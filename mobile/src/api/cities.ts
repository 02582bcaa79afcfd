import { citySchema, coversSchema, placeSchema, storySchema } from '@walkday/core';
import { z } from 'zod';
import { request } from './client';

const citiesSchema = z.array(citySchema);
const placesSchema = z.array(placeSchema);

/** Keeps what was typed out of the system's HTTP cache, which the app can't empty. */
const UNCACHED = { 'Cache-Control': 'no-store' };

export const searchCities = (query: string, signal: AbortSignal) =>
  request(citiesSchema, { url: '/cities/search', params: { q: query }, headers: UNCACHED, signal });

export const fetchPlaces = (cityId: string, signal: AbortSignal) =>
  request(placesSchema, { url: `/cities/${encodeURIComponent(cityId)}/places`, signal });

export const fetchStory = (placeId: string) =>
  request(storySchema, { url: `/places/${encodeURIComponent(placeId)}/story` });

export const fetchCovers = (signal: AbortSignal) =>
  request(coversSchema, { url: '/cities/covers', signal });
