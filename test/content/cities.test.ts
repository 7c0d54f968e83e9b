import { CITIES, CITY_IDS, getCity } from "@/content/cities";
import cityDetails from "@/content/data/cities.json";

describe("cities", () => {
  it("has a data record for exactly the declared ids", () => {
    expect(Object.keys(cityDetails)).toEqual(CITY_IDS);
  });

  it("lists the cities from north to south", () => {
    const latitudes = CITIES.map((city) => city.latitude);

    expect(latitudes).toEqual([...latitudes].sort((first, second) => second - first));
  });

  it("returns the NAOJ coordinates of Tokyo", () => {
    expect(getCity("tokyo")).toEqual({ id: "tokyo", nameJa: "東京", latitude: 35.6581, longitude: 139.7414 });
  });
});
