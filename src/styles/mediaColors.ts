import type {Sport} from '../../domain/teams/models';

export const venueColors = {
  sky: '#16222D',
  stands: '#0E161E',
  marking: '#FFFFFF8C',
  infield: '#A9703F',
} as const;

const GRASS = {ground: '#216B39', stripe: '#287A43'};
const HARDWOOD = {ground: '#A8733C', stripe: '#B47E45'};

export const groundColors: Record<Sport, {ground: string; stripe: string}> = {
  soccer: GRASS,
  baseball: GRASS,
  other: GRASS,
  basketball: HARDWOOD,
  volleyball: HARDWOOD,
  hockey: {ground: '#8FB2C9', stripe: '#9ABBD0'},
};
