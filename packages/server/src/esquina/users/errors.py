from esquina.core.errors import ErrorType

INVALID_FIRST_NAME = ErrorType(
    status=422,
    code="invalid_first_name",
    en="Use letters for your first name, without numbers or symbols.",
    es="Escribe tu nombre con letras, sin números ni símbolos.",
)
INVALID_MPG = ErrorType(
    status=422,
    code="invalid_mpg",
    en="Enter a number from {minimum} to {maximum}, like 28.",
    es="Escribe un número del {minimum} al {maximum}, como 28.",
)
INVALID_FUEL_PRICE = ErrorType(
    status=422,
    code="invalid_fuel_price",
    en="Enter a price from ${minimum} to ${maximum}, like 4.80.",
    es="Escribe un precio de ${minimum} a ${maximum}, como 4.80.",
)
INVALID_LICENSE_PLATE = ErrorType(
    status=422,
    code="invalid_license_plate",
    en="Enter 2 to 8 letters and numbers, like 8ABC123.",
    es="Escribe de 2 a 8 letras y números, como 8ABC123.",
)
UNREADABLE_PHOTO = ErrorType(
    status=422,
    code="unreadable_photo",
    en="We couldn’t open that photo. Choose a JPEG, PNG or WebP picture.",
    es="No pudimos abrir esa foto. Elige una imagen JPEG, PNG o WebP.",
)
PHOTO_FILE_TOO_LARGE = ErrorType(
    status=413,
    code="photo_file_too_large",
    en="That photo is over {megabytes} MB. Choose a smaller one.",
    es="Esa foto pesa más de {megabytes} MB. Elige una más chica.",
)
PHOTO_RESOLUTION_TOO_HIGH = ErrorType(
    status=422,
    code="photo_resolution_too_high",
    en="That photo is over {megapixels} megapixels. Choose a smaller one.",
    es="Esa foto tiene más de {megapixels} megapíxeles. Elige una más chica.",
)
