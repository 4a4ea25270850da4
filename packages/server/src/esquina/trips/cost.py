"""The cost of a trip and its split. All money is computed here, in decimal arithmetic."""

from dataclasses import dataclass
from decimal import ROUND_DOWN, ROUND_HALF_UP, Decimal

from esquina.core.geometry import Point, calculate_distance_miles
from esquina.users.models import User

DEFAULT_MPG = Decimal(25)
WEAR_PER_MILE = Decimal("0.10")
ROAD_DISTANCE_FACTOR = 1.25

_CENT = Decimal("0.01")
_TENTH_MILE = Decimal("0.1")


@dataclass(frozen=True)
class CostBasis:
    distance_miles: Decimal
    mpg: Decimal
    fuel_price_per_gal: Decimal


@dataclass(frozen=True)
class CostSplit:
    fuel_cost: Decimal
    wear_cost: Decimal
    total: Decimal
    rider_share: Decimal
    driver_share: Decimal


def estimate_road_miles(origin: Point, destination: Point) -> Decimal:
    miles = calculate_distance_miles(origin, destination) * ROAD_DISTANCE_FACTOR
    return Decimal(miles).quantize(_TENTH_MILE, ROUND_HALF_UP)


def build_cost_basis(distance_miles: Decimal, driver: User) -> CostBasis:
    return CostBasis(distance_miles, driver.mpg or DEFAULT_MPG, driver.fuel_price_per_gal)


def calculate_cost_split(basis: CostBasis, rider_count: int) -> CostSplit:
    """Shares round down and the driver bears the remainder, so a driver never profits."""
    fuel_cost = basis.distance_miles * basis.fuel_price_per_gal / basis.mpg
    wear_cost = (basis.distance_miles * WEAR_PER_MILE).quantize(_CENT)
    total = (fuel_cost + wear_cost).quantize(_CENT, ROUND_HALF_UP)
    rider_share = (total / (rider_count + 1)).quantize(_CENT, ROUND_DOWN)
    return CostSplit(
        fuel_cost=total - wear_cost,
        wear_cost=wear_cost,
        total=total,
        rider_share=rider_share,
        driver_share=total - rider_share * rider_count,
    )


def calculate_max_share(basis: CostBasis) -> Decimal:
    """Return the most that a rider can owe, which is the share of a sole rider."""
    return calculate_cost_split(basis, rider_count=1).rider_share
