import { describe, expect, it } from 'vitest';

import { listTitleKeywords, listWishKeywords } from './keywords';

describe('listTitleKeywords', () => {
  it.each([
    ['iPhone 13 Pro Max 128 Go noir', ['iphone', 'telephone']],
    ['MacBook Air livré avec sacoche', ['macbook', 'pc portable', 'ordinateur']],
    ['Très belle machine à laver LG, Alger', ['machine laver', 'lg']],
    ['ثلاجة كوندور نقية للبيع', ['refrigerateur', 'condor']],
    ['Télé avec 2 manettes', ['television']],
    ['Coque pour iPhone', ['coque']],
    ['For sale: bike', ['velo']],
  ])('reads "%s" as %j', (title, expectedKeywords) => {
    expect(listTitleKeywords(title)).toEqual(expectedKeywords);
  });
});

describe('listWishKeywords', () => {
  it.each([
    ["Je cherche un vélo ou un PC portable en bon état, j'ajoute la différence", ['velo', 'pc portable']],
    ['frigo/télé + argent', ['refrigerateur', 'television']],
    ['Un aquarium. PS: urgent', ['aquarium']],
    ["I'm looking for a fridge or a bike, no phones please", ['refrigerateur', 'velo']],
    ['Tout sauf iPhone ou Samsung', []],
    ['Un PC pas cher ou une moto', ['ordinateur', 'moto']],
    ['Pourquoi pas un vélo ?', ['velo']],
    ['Pas de téléphone, une guitare', ['guitare']],
    ["J'échange mon vélo contre une tablette", ['tablette']],
    ["Une poussette car j'en ai besoin", ['poussette']],
    ['Ouvert à toutes propositions', []],
    ['نحوس على ثلاجة ولا الغسالة تكون نقية', ['refrigerateur', 'machine laver']],
    ['نبدل بايفون وتلفزيون ونزيد الفرق', ['iphone', 'television']],
    ['نبدل الفيلو تاعي بـPS5', ['playstation']],
    ['حاب لابتوب ماشي تيليفون', ['pc portable']],
  ])('reads "%s" as %j', (wishes, expectedKeywords) => {
    expect(listWishKeywords(wishes)).toEqual(expectedKeywords);
  });
});
