import type { Meal } from '@/domain/nutrition';

/** English name, German name, kcal and protein per 100 g, and the usual amount in g. */
export const DEMO_FOODS = {
  oats: ['Rolled oats', 'Haferflocken', 380, 13.5, 60],
  skyr: ['Skyr', 'Skyr', 63, 11, 250],
  muesli: ['Nut muesli', 'Nussmüsli', 425, 11.2, 70],
  eggs: ['Scrambled eggs', 'Rührei', 165, 12.4, 150],
  bread: ['Rye bread', 'Roggenbrot', 250, 8.5, 90],
  curry: ['Chicken curry', 'Hähnchencurry', 128.2, 14.1, 380],
  rice: ['Basmati rice', 'Basmatireis', 130, 2.7, 250],
  soup: ['Lentil soup', 'Linsensuppe', 95, 6.2, 400],
  pasta: ['Spaghetti bolognese', 'Spaghetti Bolognese', 152, 8.4, 420],
  salad: ['Mixed salad', 'Gemischter Salat', 62, 1.6, 180],
  salmon: ['Baked salmon', 'Lachs aus dem Ofen', 206, 22.1, 180],
  potatoes: ['Roast potatoes', 'Ofenkartoffeln', 112, 2.4, 250],
  tofu: ['Tofu stir-fry', 'Gemüsepfanne mit Tofu', 98, 7.8, 350],
  cheese: ['Gouda', 'Gouda', 356, 24.9, 90],
  apple: ['Apple', 'Apfel', 52, 0.3, 150],
  banana: ['Banana', 'Banane', 89, 1.1, 120],
  almonds: ['Almonds', 'Mandeln', 579, 21.2, 30],
  chocolate: ['Dark chocolate', 'Zartbitterschokolade', 580, 8, 25],
} as const;

export type DemoFoodKey = keyof typeof DEMO_FOODS;

interface DemoMeal {
  meal: Meal;
  time: string;
  today: DemoFoodKey[];
  /** An earlier day has one of these pairs. */
  options: [DemoFoodKey, DemoFoodKey][];
}

export const DEMO_MEALS: DemoMeal[] = [
  {
    meal: 'breakfast',
    time: '07:45',
    today: ['oats', 'skyr'],
    options: [
      ['oats', 'skyr'],
      ['oats', 'banana'],
      ['muesli', 'skyr'],
      ['eggs', 'bread'],
    ],
  },
  {
    meal: 'snack',
    time: '10:30',
    today: ['chocolate'],
    options: [
      ['apple', 'almonds'],
      ['banana', 'chocolate'],
      ['apple', 'skyr'],
    ],
  },
  {
    meal: 'lunch',
    time: '12:45',
    today: ['curry', 'rice'],
    options: [
      ['curry', 'rice'],
      ['soup', 'bread'],
      ['pasta', 'salad'],
    ],
  },
  {
    meal: 'dinner',
    time: '19:00',
    today: [],
    options: [
      ['salmon', 'potatoes'],
      ['tofu', 'rice'],
      ['bread', 'cheese'],
    ],
  },
];
