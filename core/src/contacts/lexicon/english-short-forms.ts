/** One name a row: its full forms, separated by "/", then its short forms. */
export const ENGLISH_SHORT_FORMS = `
aaron ron ronnie
abigail abby abbie gail
abraham/abram abe bram
adam addy
adelaide/adeline/adele/addison addie ada della heidi dell
adolph/adolphus dolph
adrian/adrienne/adriana ade adri
agatha/agnes aggie ness nessie
aileen/eileen allie lena
alan/allen/alvin al
albert/alberto al bert bertie albie
alberta allie bert bertie
albertine allie bertie tina
alexander/alejandro alex al alec xander sandy lex sasha ally
alexandra/alexandria alex alexa allie sandra sandy lexi sasha
alexis/alexa alex lexi
alfred/alfredo al alf alfie fred freddie
alfreda alfie freda freddie
alice/alicia/alison/alyssa allie ali elsie lisa
alistair/alastair al ally
almira/elmira myra mira ellie
alonzo/alphonse/alfonso al lon lonnie fonzie
althea thea
amanda mandy manda amy
amelia/emilia amy mel millie mia emmy emily
anastasia ana stacy
andrea andie drea
andrew andy drew dre
angela/angelica/angelina/angeline angie angel
ann/anne/anna/annette annie nan nancy nettie nannie
annabel/annabella/arabella anna annie bella belle ara
anthony/antonio tony ant
antoinette/antonia toni nettie netta
araminta minty minnie
archibald archie
ariel/ariana ari
arlene arly lena
arnold arnie
arthur art artie
ashley/ashton/asher ash
audrey dee
augusta/augustina gussie tina
augustus/august/augustine/angus gus augie austin
aurelia/aurora rory ora
barbara barb barbie babs bobbie
barnabas/barnaby barney
barry baz
bartholomew/barton bart
beatrice/beatrix bea trixie trix
belinda belle linda
benjamin/benedict/bennett ben benny benji
bernadette/bernice bernie
bernard bernie barney
bertha/bertram/bertrand bert bertie birdie
bethany beth
beverly bev
bradley/bradford brad ford
brandon/brendan bran bren
brian/brianna bri bree
bridget bridie biddy bree delia
brittany/britney britt
caleb/callum cal
calvin cal vin vinny
cameron cam ron
camille/camilla cam cammie millie
candace candy
carl/carlos/carlton carly charlie
caroline/carolyn/carolina carol carrie caro callie lynn cassie lina
cassandra/cassidy cass cassie sandra sandy
catalina cat lina
cecilia/cecily celia cece cissy
celeste/celestine celia lessie
charles charlie chuck chas chaz chip carl chick
charlotte/carlotta charlie lottie lotta char lola
chester chet
christian chris kit
christina/christine/kristen chris chrissy christy tina kit
christopher chris kit topher
clara/clarissa/clarice claire clary rissa
claudia claud
clayton clay
clement/clementine clem
cleopatra/cleophas cleo
clifford/clifton cliff
clinton clint
conrad/connor con connie
constance connie
cordelia cordy delia
corinne/cordelia cora cori
cornelius/cornelia neil con connie nellie corny nell
courtney court
curtis curt
cynthia cindy
cyrus/cyril cy
daniel dan danny
danielle/daniela dani ellie
darlene/marlene lena
david dave davy
deborah deb debbie
deirdre/deanna/delia dee
delbert del bert
delilah lila dell
demetrius/demetria demi
dennis/denise denny den
derek/derrick rick ricky
desmond des desi
diana/diane di didi
dolores lola dolly dee
dominic/dominique dom nick nicky
donald/donovan don donnie
dorothy/dorothea dot dottie dolly dora thea dodie
douglas doug
ebenezer eben eb
edgar/edwin/eduardo ed eddie ned
edith edie
edmund/edward ed eddie ted teddy ned
edwina eddie winnie
elaine/elena lainie ellie lena
elbert/egbert/norbert/wilbert/lambert bert
eleanor/eleanora ellie ella nell nellie nora elle ellen lenny
elijah/elias/elliot eli
elizabeth liz lizzie beth betty betsy bess bessie eliza libby liza lisa ellie elsie bette buffy lizbeth liddy
elvira ellie vira
emily/emma/emmeline em emmy millie
emmanuel/manuel manny
enrique/henrique henry rico
eric rick ricky
ernest/ernesto ernie
estelle/estella/esther essie stella hettie
eugene/eugenia gene genie
euphemia effie
evelyn/evangeline/eva eve evie ev
ezekiel zeke
ezra ez
faith fay
felicity/felicia flick fliss
ferdinand/fernando ferdie nando fred
finley/finnegan/phineas finn
fiona fi
florence/flora flo flossie florrie
frances/francesca/francine fran frannie frankie fanny
francis/francisco/franklin frank frankie fran
frederica freddie frieda
frederick fred freddie fritz rick rickie eric
gabriel gabe gabby
gabriella/gabrielle gabby ella brie
genevieve gen jenny eve
geoffrey/jeffrey/jefferson jeff geoff
george georgie
georgia/georgina georgie gina
gerald/gerard/jerome/jeremy/jeremiah jerry gerry jer
geraldine gerry dina
gertrude gertie trudy gert
gilbert gil bert
gillian/jillian jill
giovanni gio gianni
gloria glory
gordon gord gordy
grace gracie
gregory greg
griffin/griffith griff
guadalupe lupe
guillermo memo
gustav/gustavo gus
gwendolyn/gwyneth gwen wendy
hannah annie nan
harold/harrison harry hal
harriet hattie
helen/helena/ellen nell nellie lena ellie ella
henrietta etta hettie nettie
henry hank harry hal
herbert/herman herb herbie bert
hezekiah hez
hilary/hildegard hilly hilda
horatio horace
howard howie
hubert/hugo hugh bert
ignatius iggy
irene rena renie
irving/irwin irv
isaac ike zac
isabel/isabella bella belle izzy isa ibby tibby
isadora/isidore izzy dora
isaiah/josiah zay
jackson jack jax
jacob jake jay coby
jacqueline jackie
james jim jimmy jamie
jane/janet/janice/jeanette jan janie jenny nettie jean jessie
jasmine jazz jas
jason jay jace
jean jeanie
jebediah jeb
jedediah jed
jennifer jen jenny
jessica/jesse jess jessie jessa
joan joanie jo
joanna/joanne/johanna jo joey joan jody hannah
jocelyn joss josie lynn
john jack johnny jock
jonathan jon jonny nathan
jose pepe
joseph joe joey jos
josephine jo josie joey jody fina
joshua josh
joyce joy
judith judy jude jody
judson jud
julia/julie/juliet/juliana jules julie
julian/julius jules jude
justin/justine justy
katherine/kathleen/katrina/katelyn kate katie kathy kat kay kit kitty cass trina
kayla/kayleigh/makayla kay
kenneth/kendrick/kendall ken kenny
kevin kev
kimberly kim kimmy
lachlan lachie
lafayette lafe
lancelot lance
laura/lauren/loretta/lorraine laurie lori
lavinia vinnie vina
lawrence/lorenzo larry laurie lon
lemuel lem
leonard/leonardo/leopold/leon leo len lenny
leonora/lenora/honora nora
leroy lee roy
leslie/lester les
letitia lettie tish
lillian/liliana lily lil
lincoln linc
linda/lindsay lindy lynn
louis/lewis lou louie
louise/louisa/eloise lou lulu lois
lucas luke
lucille/lucinda/lucia lucy lu cindy
lydia liddy
mackenzie mac kenzie
madeline/madison/magdalena maddie magda lena madge maud
malcolm mal mac
marcia/marcella marcy
marcus mark
margaret/margarita/marguerite maggie meg peggy peg marge margie madge greta rita daisy margo mags maisie may gretchen
marian/marianne mary
marjorie marge margie
martha marty mattie patty
martin/martina marty
marvin marv
mary/maria/marilyn molly polly mae mamie mia mimi
matilda tilly tilda mattie maud
matthew/matthias matt matty
maurice/morris/maureen/mohammed/muhammad/moses mo moe
maximilian/maxwell/maxine max
megan meg
melanie/melody/melvin mel
melinda mel mindy linda lindy
melissa mel missy lissa lisa millie
meredith merry
micah/micajah mike
michael mike mikey mick mickey
michelle/michaela shelly mickey
mildred/millicent millie
milton milt
minerva minnie
miranda randy mandy mira
miriam mimi mitzi
mitchell mitch
monica mona
montgomery/montague monty
mortimer/morton mort morty
nadine dee
napoleon nap leon
natalie/natalia nat nattie tali
natasha nat tasha tash
nathan/nathaniel nate nat nathan
nelson nels
nicholas nick nicky nico cole claus
nicole/nicola/nicolette nikki nic cole
nigel nige
norman norm
octavia/octavius tave tavia
oliver ollie
olivia/olive liv livvy ollie nollie livia
ophelia phelia
orlando/rolando lando
oswald/oscar/osborne oz ozzie
pamela pam
patience pat patty
patricia pat patty patsy trish tricia
patrick pat paddy rick
paul/paula/pauline paulie polly
penelope penny
percival percy
peter pete
philip/philippa phil pip pippa
philomena mena phil
phyllis phil
priscilla cilla prissy
prudence prue prudy
quentin/quincy/quinton quinn quint
rachel rae shelly
rajesh/rajiv/rajendra raj
ramona mona
randall/randolph randy
raphael rafa rafe
raymond ray
rebecca becky becca beck reba
regina gina reggie
reginald reg reggie
renata rena
reuben rube ben
reynold/reynaldo rey
richard/ricardo rich richie rick ricky dick dickie rico
robert/roberto bob bobby rob robbie bert robin bo
roberta bobbie robbie bertie
roderick/rodney rod roddy
roger rog rodge
roland rollie
ronald ron ronnie
rose/rosa/rosemary/rosalind/rosalie/rosalyn/roseanne rosie rose roz linda
roxanne/roxana roxie rox
rudolph rudy
russell russ rusty
ruth ruthie
sabrina brina bree
salvatore/salvador sal
samantha/samuel/samson sam sammy
sandra sandy
sarah sally sadie
savannah savvy anna
scott scotty
sebastian seb bastian
selena/serena lena rena
seymour sy
shannon shan
sharon/cheryl shari sherry
sheldon/shelby/rochelle shelly shel
shirley shirl
sidney sid
sigmund/siegfried sig ziggy
simon/silas si
solomon sol solly
sophia sophie soph
spencer spence
stanley stan
stephanie steph steffi stevie
stephen/steven steve stevie
stuart/stewart stu
susan/susanna/suzanne sue susie sukey
sylvester sly syl
sylvia syl sylvie
tabitha tabby
tamara tammy tam
tatiana tanya tati
terence terry
thaddeus thad tad
theodore/theodora theo ted teddy
theophilus theo
theresa terry tess tessa tessie tracy reese
thomas tom tommy
thomasina tommie tamsin
tiffany tiff
timothy tim timmy
tobias toby
tyler/tyrone/tyson ty
ursula ursie sula
valerie/valentine/valentina val vallie
vanessa nessa ness
vernon vern
veronica ronnie vera nicky ron
victor vic
victoria vicky vic tori
vincent/vincenzo vince vinny vin
violet/viola vi
virginia ginny ginger jenny virgie
vivian viv
wallace wally
walter walt wally
wendell/wendy wen
wesley wes
wilbur/wilfred/wilson/willard will willie
wilhelmina mina minnie billie wilma willie
william will bill billy willie liam
winifred winnie freddie
winston/winfield win winnie
woodrow woody
xavier xavi
yolanda yoli
yvonne vonnie
zachary/zachariah zach zack
zebulon/zebedee zeb
`
