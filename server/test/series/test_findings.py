from app import limits
from app.series.findings import truncate_visits
from app.series.schemas import PestFinding, PreviousVisit
from test.support.builders import generate_id
from test.support.fakes import START_TIME

FOUR_BYTE_CHARACTER = "🐀"


def build_visit(species, findings_per_point):
    findings = [PestFinding(species=species, level=1)] * findings_per_point
    return PreviousVisit(
        completed_at=START_TIME,
        findings={generate_id(): findings for _ in range(limits.MAX_POINT_COUNT)},
    )


def test_six_previous_visits_of_a_200_point_site_are_kept():
    visits = [build_visit("Saw-toothed grain beetle", 1) for _ in range(6)]

    assert truncate_visits(visits) == visits


def test_only_the_newest_of_the_largest_previous_visits_is_kept():
    species = FOUR_BYTE_CHARACTER * limits.MAX_SPECIES_LENGTH
    findings_per_point = limits.MAX_PEST_ENTRY_COUNT // limits.MAX_POINT_COUNT
    visits = [build_visit(species, findings_per_point) for _ in range(6)]

    assert truncate_visits(visits) == visits[:1]
