"""English and Spanish spellings of the words in street and place names, without accents."""


def _index_spellings(spellings_by_value: dict[str, str]) -> dict[str, str]:
    """Map each value, and each of its space-separated spellings, to that value."""
    return {
        spelling: value
        for value, spellings in spellings_by_value.items()
        for spelling in [value, *spellings.split()]
    }


DIRECTIONS = _index_spellings(
    {"n": "north no norte", "s": "south so sur", "e": "east este", "w": "west oeste"}
)

STREET_SUFFIXES = _index_spellings(
    {
        "aly": "alley callejon",
        "ave": "avenue av avenida avda",
        "blvd": "boulevard bl blv bvd bulevar",
        "cir": "circle",
        "ct": "court",
        "dr": "drive",
        "hwy": "highway hy carretera",
        "ln": "lane",
        "pkwy": "parkway pky",
        "pl": "place",
        "plz": "plaza",
        "rd": "road",
        "sq": "square",
        "st": "street str calle",
        "ter": "terrace terr",
        "trl": "trail",
        "walk": "wk",
        "way": "wy",
    }
)

# Suffixes that may precede the name, as in "calle Figueroa".
LEADING_STREET_WORDS = frozenset({"calle", "avenida", "avda", "av", "ave", "avenue", "bulevar"})

ABBREVIATIONS = _index_spellings(
    {
        "beach": "bch",
        "canyon": "cyn",
        "center": "ctr centre",
        "fort": "ft",
        "heights": "hts hgts",
        "mount": "mt",
        "mountain": "mtn",
        "park": "pk",
        "santa": "sta",
        "springs": "spgs",
        "valley": "vly",
        "village": "vlg",
    }
)

# Spanish also uses a cardinal as a street's ordinal: "la ocho" is 8th St.
ORDINALS = _index_spellings(
    {
        "1": "first primera uno",
        "2": "second segunda dos",
        "3": "third tercera tres",
        "4": "fourth cuarta cuatro",
        "5": "fifth quinta cinco",
        "6": "sixth sexta seis",
        "7": "seventh septima siete",
        "8": "eighth octava ocho",
        "9": "ninth novena nueve",
        "10": "tenth decima diez",
        "11": "eleventh once",
        "12": "twelfth doce",
        "13": "thirteenth",
        "14": "fourteenth",
        "15": "fifteenth",
        "16": "sixteenth",
        "17": "seventeenth",
        "18": "eighteenth",
        "19": "nineteenth",
        "20": "twentieth",
        "30": "thirtieth",
        "40": "fortieth",
        "50": "fiftieth",
        "60": "sixtieth",
        "70": "seventieth",
        "80": "eightieth",
        "90": "ninetieth",
    }
)

TENS_DIGITS = {
    "twenty": "2",
    "thirty": "3",
    "forty": "4",
    "fifty": "5",
    "sixty": "6",
    "seventy": "7",
    "eighty": "8",
    "ninety": "9",
}

# The search key of a street's nickname, mapped to the search key of its official name.
STREET_ALIASES = _index_spellings(
    {
        "cesarchavez": "chavez",
        "martinlutherking": "mlk king mlking martinking drmartinlutherking",
        "pacificcoast": "pch highway1 hwy1",
        "santamonica": "sm",
    }
)
